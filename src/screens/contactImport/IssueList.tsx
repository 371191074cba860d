import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroupItem } from '../../components/ListGroupItem';
import { ListRow } from '../../components/ListRow';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { useScreenContentStyle } from '../../components/useScreenContentStyle';
import type { ImportIssue } from '../../domain/contactImport/importedContact';
import { spacing } from '../../theme/metrics';

interface IssueListProps {
  issues: readonly ImportIssue[];
  /** Scrolls with the list, above it. */
  children: ReactNode;
}

export function IssueList({ issues, children }: IssueListProps): ReactElement {
  const contentStyle = useScreenContentStyle();
  if (issues.length === 0) return <ScrollContent>{children}</ScrollContent>;
  return (
    <FlashList
      data={issues}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          <SectionHeader title="Left out or changed" />
        </View>
      }
      renderItem={({ item: { subject, reason }, index }) => (
        <ListGroupItem isFirst={index === 0} isLast={index === issues.length - 1}>
          <ListRow title={subject} subtitle={reason} />
        </ListGroupItem>
      )}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.lg } });
