import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScrollContent } from '../../components/layout/ScrollContent';
import { ListRow } from '../../components/lists/ListRow';
import { createListSection, SectionedList } from '../../components/lists/SectionedList';
import type { ImportIssue } from '../../domain/contactImport/importedContact';
import { spacing } from '../../theme/metrics';

interface IssueListProps {
  issues: readonly ImportIssue[];
  /** Scrolls with the list, above it. */
  children: ReactNode;
}

export function IssueList({ issues, children }: IssueListProps): ReactElement {
  if (issues.length === 0) {
    return (
      <ScrollContent>
        <View style={styles.centered}>{children}</View>
      </ScrollContent>
    );
  }

  const section = createListSection(
    issues,
    ({ subject, reason }) => <ListRow title={subject} subtitle={reason} />,
    { title: 'Left out or changed', dividerInset: spacing.lg },
  );
  return (
    <SectionedList header={<View style={styles.header}>{children}</View>} sections={[section]} />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  centered: { gap: spacing.md, marginVertical: 'auto' },
});
