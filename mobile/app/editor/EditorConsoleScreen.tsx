import { useState, type ReactNode } from 'react';

import { CollectionPane } from './console/CollectionPane';
import { ConsoleSkeleton } from './console/ConsoleSkeleton';
import { ReportsPane } from './console/ReportsPane';
import { SectionTabs, type Section } from './console/SectionTabs';
import { EditorFallback } from './EditorFallback';
import { useEditorData, type EditorQuery } from './useEditorData';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { translate } from '../../lib/i18n';

interface SectionContentProps {
  section: Section;
  query: EditorQuery;
}

function SectionContent({ section, query }: SectionContentProps): ReactNode {
  const { data, failure, isRefreshing, refresh } = query;
  if (data === null || failure !== null) {
    return <EditorFallback query={query} skeleton={<ConsoleSkeleton />} />;
  }
  if (section === 'reports') {
    return <ReportsPane data={data} isRefreshing={isRefreshing} onRefresh={refresh} />;
  }
  return (
    <CollectionPane
      key={section}
      collection={section}
      catalog={data}
      isRefreshing={isRefreshing}
      onRefresh={refresh}
    />
  );
}

export function EditorConsoleScreen(): ReactNode {
  const query = useEditorData();
  const [section, setSection] = useState<Section>('bars');
  return (
    <Screen header={<StackHeader title={translate('editor.title')} />} layout="fill">
      <SectionTabs
        selectedSection={section}
        reportCount={query.data?.reportedReviews.length ?? 0}
        onSelect={setSection}
      />
      <SectionContent section={section} query={query} />
    </Screen>
  );
}
