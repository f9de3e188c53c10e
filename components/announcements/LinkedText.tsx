import { type ReactElement, useMemo } from 'react';
import { Linking, Platform, Text } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createStyles } from '@/hooks/ui/createStyles';
import { useToast } from '@/hooks/ui/useToast';
import { splitLinks } from '@/lib/text/links';
import { translate } from '@/locales/translate';

/** Selectable text whose http and https URLs open in the browser. */
export function LinkedText({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  const segments = useMemo(() => splitLinks(text), [text]);
  return (
    <AppText selectable variant="input" style={styles.text}>
      {segments.map((segment, index) =>
        segment.url ? (
          <ExternalLink key={index} url={segment.url} label={segment.text} />
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
}

function ExternalLink({ url, label }: { url: string; label: string }): ReactElement {
  const styles = useStyles();
  const { showToast } = useToast();

  function openUrl(): void {
    Linking.openURL(url).catch(() =>
      showToast(translate('announcements.linkFailed'), { tone: 'error' }),
    );
  }

  // With `href`, react-native-web renders an anchor, which also works from a keyboard.
  const linkProps =
    Platform.OS === 'web'
      ? { href: url, hrefAttrs: { target: '_blank', rel: 'noreferrer' } }
      : { onPress: openUrl };
  return (
    <Text {...linkProps} role="link" style={styles.link}>
      {label}
    </Text>
  );
}

const useStyles = createStyles(({ colors }) => ({
  text: { lineHeight: 25 },
  link: { color: colors.primary, textDecorationLine: 'underline' },
}));
