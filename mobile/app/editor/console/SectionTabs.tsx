import { catalogCollectionSchema, type CatalogCollection } from '@bramble/core';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SegmentedControl } from '../../../components/SegmentedControl';
import { translate } from '../../../lib/i18n';
import { spacing } from '../../../lib/theme';

export type Section = CatalogCollection | 'reports';

const SECTIONS: Section[] = [...catalogCollectionSchema.options, 'reports'];

interface SectionTabsProps {
  selectedSection: Section;
  reportCount: number;
  onSelect: (section: Section) => void;
}

/** Scrolls sideways when a small phone or large text leaves no room for the four labels. */
export function SectionTabs({
  selectedSection,
  reportCount,
  onSelect,
}: SectionTabsProps): ReactNode {
  function getLabel(section: Section): string {
    const label = translate(`editor.${section}.tab`);
    const hasCount = section === 'reports' && reportCount > 0;
    return hasCount ? translate('editor.labelWithCount', { label, total: reportCount }) : label;
  }

  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <SegmentedControl
        accessibilityLabel={translate('editor.sections')}
        role="tab"
        segmentWidth="content"
        options={SECTIONS.map((section) => ({ value: section, label: getLabel(section) }))}
        selectedValue={selectedSection}
        onChange={onSelect}
        style={styles.tabs}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginBottom: 14 },
  content: { flexGrow: 1, paddingHorizontal: spacing.screen },
  tabs: { flexGrow: 1 },
});
