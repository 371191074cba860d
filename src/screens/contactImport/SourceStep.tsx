import type { LucideIcon } from 'lucide-react-native';
import BookUser from 'lucide-react-native/icons/book-user';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { LargeTitle } from '../../components/layout/LargeTitle';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/metrics';
import type { TintName } from '../../theme/tints';
import { ImportAssurances } from './ImportAssurances';
import { StepFrame } from './StepFrame';

interface SourceStepProps {
  /** A system picker or permission prompt is open, or the chosen file is being copied. */
  isWaiting: boolean;
  onChooseDevice: () => void;
  onChooseFile: () => void;
}

export function SourceStep({
  isWaiting,
  onChooseDevice,
  onChooseFile,
}: SourceStepProps): ReactElement {
  return (
    <StepFrame title={null}>
      <ScrollContent>
        <LargeTitle
          title="Import contacts"
          subtitle={
            isWaiting ? 'Opening…' : 'Bring your people in, with their birthdays and photos.'
          }
        />
        <View style={[styles.sources, isWaiting && styles.waiting]}>
          <SourceCard
            icon={BookUser}
            tint="orange"
            title="From this phone"
            description="The contacts in your address book"
            onPress={isWaiting ? undefined : onChooseDevice}
          />
          <SourceCard
            icon={FileText}
            tint="blue"
            title="From a file"
            description="A vCard, a CSV spreadsheet or a Monica export"
            onPress={isWaiting ? undefined : onChooseFile}
          />
        </View>
        <ImportAssurances />
      </ScrollContent>
    </StepFrame>
  );
}

interface SourceCardProps {
  icon: LucideIcon;
  tint: TintName;
  title: string;
  description: string;
  onPress?: () => void;
}

function SourceCard({ icon, tint, title, description, onPress }: SourceCardProps): ReactElement {
  return (
    <Card action={onPress && { label: title, hint: description, onPress }} style={styles.card}>
      <View style={styles.cardTop}>
        <IconBadge icon={icon} tint={tint} size={48} />
        <Icon icon={ChevronRight} color="textSecondary" />
      </View>
      <View>
        <Text variant="heading">{title}</Text>
        <Text variant="secondary">{description}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  sources: { gap: spacing.md },
  waiting: { opacity: 0.6 },
  card: { padding: spacing.screen, gap: spacing.md },
  cardTop: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
