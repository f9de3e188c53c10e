import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LIGHT_THEME } from '@/constants/theme';
import { ThemeContext } from '@/contexts/ThemeContext';
import { type GridDocument, listMarkers } from '@/lib/export/gridDocument';
import { translate } from '@/locales/translate';

import { PageEntry } from './PageEntry';
import { usePageStyles } from './pageStyles';
import { PageTable } from './PageTable';
import { PageText } from './PageText';

export interface GridPageProps {
  document: GridDocument;
  schoolName: string;
}

/** The exported image. Its layout is independent of the screen size and the theme. */
export function GridPage({ document, schoolName }: GridPageProps): ReactElement {
  const styles = usePageStyles();
  const { title, subtitle, grids, notes = [] } = document;
  return (
    <ThemeContext value={LIGHT_THEME}>
      <View style={styles.page}>
        <View style={styles.header}>
          <PageText variant="eyebrow" text={schoolName} />
          <PageText variant="title" text={title} />
          <PageText variant="subtitle" text={subtitle} />
        </View>
        <PageTable grids={grids} />
        <View style={styles.footer}>
          <View style={styles.legend}>
            {listMarkers(grids).map((marker) => (
              <View key={marker} style={styles.legendItem}>
                <View style={styles.swatch}>
                  <PageEntry entry={{ title: '', tone: 'indigo', marker }} />
                </View>
                <PageText variant="compactLabel" text={translate(`exporting.legend.${marker}`)} />
              </View>
            ))}
          </View>
          {notes.map((note) => (
            <PageText key={note} variant="detail" text={note} />
          ))}
        </View>
      </View>
    </ThemeContext>
  );
}
