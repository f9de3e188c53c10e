import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { translate } from '@/locales/translate';

const COLLAPSED_LINE_COUNT = 6;
const COLLAPSIBLE_TEXT_LENGTH = 600;

export function RecordText({ text }: { text: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  if (text.length < COLLAPSIBLE_TEXT_LENGTH) return <AppText selectable>{text}</AppText>;
  return (
    <Column gap={0}>
      <AppText
        selectable={isExpanded}
        numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}
      >
        {text}
      </AppText>
      <Button
        variant="text"
        label={translate(isExpanded ? 'records.showLess' : 'records.showMore')}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </Column>
  );
}
