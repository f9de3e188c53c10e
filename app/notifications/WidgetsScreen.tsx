import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { LoadingState } from '@/components/ui/LoadingState';
import { ReadOnlyLine } from '@/components/ui/ReadOnlyLine';
import { Screen } from '@/components/ui/Screen';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { AddWidgetSteps } from '@/components/widgets/AddWidgetSteps';
import { type WidgetKind, WidgetPreview } from '@/components/widgets/WidgetPreview';
import { useIsSchoolLoaded } from '@/hooks/data/useScopes';
import { translate } from '@/locales/translate';

const WIDGET_KINDS: readonly WidgetKind[] = ['today', 'weekly'];

export function WidgetsScreen(): ReactElement {
  const [widgetKind, setWidgetKind] = useState<WidgetKind>('today');
  const isSchoolLoaded = useIsSchoolLoaded();
  return (
    <Screen title={translate('widgets.title')} subtitle={translate('widgets.subtitle')}>
      <SegmentedTabs
        label={translate('widgets.preview.label')}
        options={WIDGET_KINDS.map((value) => ({
          value,
          label: translate(`widgets.preview.${value}`),
        }))}
        value={widgetKind}
        onChange={setWidgetKind}
      />
      {isSchoolLoaded ? <WidgetPreview widgetKind={widgetKind} /> : <LoadingState />}
      <ReadOnlyLine message={translate('widgets.privacy')} />
      {Platform.OS === 'web' && (
        <Banner icon={Smartphone} message={translate('widgets.steps.browser')} />
      )}
      {Platform.OS !== 'android' && <AddWidgetSteps platform="ios" />}
      {Platform.OS !== 'ios' && <AddWidgetSteps platform="android" />}
    </Screen>
  );
}
