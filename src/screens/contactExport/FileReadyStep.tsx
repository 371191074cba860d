import FileCheck from 'lucide-react-native/icons/file-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { FileCard } from '../../components/tasks/FileCard';
import { FileDeliveryStep } from '../../components/tasks/FileDeliveryStep';
import { formatCount, formatPersonCount } from '../../domain/formatting/formatCount';
import type { ContactExport } from '../../store/contactExport/exportContacts';
import { useStore } from '../../store/storeContext';
import { FORMAT_OPTIONS } from './formatOptions';

interface FileReadyStepProps {
  contactExport: ContactExport;
  onDone: () => void;
}

export function FileReadyStep({ contactExport, onDone }: FileReadyStepProps): ReactElement {
  const { fileSharing } = useStore().services;
  const { format, file, mimeType, missingPhotoCount } = contactExport;

  return (
    <FileDeliveryStep
      noun="file"
      readyStatus={{
        icon: FileCheck,
        tint: 'green',
        title: 'Your file is ready',
        message: FORMAT_OPTIONS[format].nextStep,
      }}
      onSave={() => fileSharing.saveFile(file, mimeType)}
      onShare={() => fileSharing.shareFile(file, mimeType)}
      onDone={onDone}
    >
      <FileCard fileName={file.name} summary={formatContents(contactExport)} />
      {missingPhotoCount > 0 && (
        <Notice
          icon={TriangleAlert}
          title={`${formatCount(missingPhotoCount, 'photo is', 'photos are')} missing`}
          message="Everything else is in the file."
        />
      )}
    </FileDeliveryStep>
  );
}

function formatContents({ format, personCount, photoCount, dateCount }: ContactExport): string {
  const people = formatPersonCount(personCount);
  if (format === 'iCalendar') return `${formatCount(dateCount, 'date')} for ${people}`;
  return photoCount > 0 ? `${people}, ${formatCount(photoCount, 'photo')}` : people;
}
