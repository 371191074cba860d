import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { BottomBar } from '../../components/layout/BottomBar';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Section } from '../../components/layout/Section';
import { ChoiceRow } from '../../components/lists/ChoiceRow';
import { ListGroup } from '../../components/lists/ListGroup';
import { useLocale } from '../../components/localeContext';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { FileCard } from '../../components/tasks/FileCard';
import { useAnnouncement } from '../../components/useAnnouncement';
import { countBackupContents, formatBackupContents } from '../../domain/backup/backupContents';
import type { ImportMode } from '../../domain/backup/importMode';
import type { BackupPreview } from '../../store/backup/previewImport';
import type { StagedBackup } from '../../store/backup/stageBackup';
import { useStoreState } from '../../store/storeContext';
import { BackupWarnings } from './BackupWarnings';
import { formatChanges, ImportChanges } from './ImportChanges';

const MODE_OPTIONS = [
  {
    value: 'merge',
    title: 'Merge',
    subtitle: 'Keep both. The newer edit wins.',
  },
  { value: 'replace', title: 'Replace all data', subtitle: 'Keep only what’s in the backup.' },
] as const;

interface ImportPreviewStepProps {
  fileName: string;
  backup: StagedBackup;
  preview: BackupPreview;
  onImport: (mode: ImportMode) => void;
}

export function ImportPreviewStep(props: ImportPreviewStepProps): ReactElement {
  const { fileName, backup, preview, onImport } = props;
  const { formatTimestamp } = useLocale();
  const hasPeople = useStoreState(({ data }) => data.people.size > 0);
  // On a new phone, only a replacement brings the settings along.
  const [mode, setMode] = useState<ImportMode>(hasPeople ? 'merge' : 'replace');
  const [isConfirming, setIsConfirming] = useState(false);
  const contents = useMemo(() => countBackupContents(backup.records), [backup]);
  const removals = formatChanges(preview.replace, 'removedCount');
  const needsConfirmation = mode === 'replace' && (hasPeople || removals !== null);
  useAnnouncement('The backup is valid. Choose how to import it.');

  return (
    <>
      <ScrollContent>
        <FileCard
          fileName={fileName}
          summary={formatBackupContents(contents)}
          detail={`Exported ${formatTimestamp(backup.exportedAt)}`}
        />
        <BackupWarnings warnings={backup.warnings} />
        <Section title="How to import">
          <View role="radiogroup" aria-label="How to import">
            <ListGroup>
              {MODE_OPTIONS.map(({ value, title, subtitle }) => (
                <ChoiceRow
                  key={value}
                  isSelected={value === mode}
                  title={title}
                  subtitle={subtitle}
                  onPress={() => setMode(value)}
                />
              ))}
            </ListGroup>
          </View>
        </Section>
        <Section title="What will change">
          <ImportChanges changes={preview[mode]} />
        </Section>
      </ScrollContent>
      <BottomBar>
        <Button
          title={mode === 'merge' ? 'Merge backup' : 'Restore backup'}
          onPress={() => (needsConfirmation ? setIsConfirming(true) : onImport(mode))}
        />
      </BottomBar>
      <ConfirmDialog
        isOpen={isConfirming}
        title="Replace all data?"
        message={`${removals ? `This removes ${removals}. ` : ''}A snapshot keeps what’s here now, so you can go back.`}
        confirmTitle="Replace"
        isDestructive
        onClose={() => setIsConfirming(false)}
        onConfirm={() => onImport('replace')}
      />
    </>
  );
}
