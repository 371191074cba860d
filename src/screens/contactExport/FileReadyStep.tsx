import FileCheck from 'lucide-react-native/icons/file-check';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';

import { FileDeliveryStep } from '../../components/FileDeliveryStep';
import { IconBadge } from '../../components/IconBadge';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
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
  const { icon, tint, nextStep } = FORMAT_OPTIONS[format];
  return (
    <FileDeliveryStep
      noun="file"
      readyStatus={{
        icon: FileCheck,
        tint: 'green',
        title: 'Your file is ready',
        message: nextStep,
      }}
      onSave={() => fileSharing.saveFile(file, mimeType)}
      onShare={() => fileSharing.shareFile(file, mimeType)}
      onDone={onDone}
    >
      {missingPhotoCount > 0 && (
        <Notice
          icon={ImageOff}
          title={`${formatCount(missingPhotoCount, 'photo')} could not be read`}
          message="Everything else is in the file."
        />
      )}
      <ListGroup>
        <ListRow
          title={file.name}
          subtitle={formatContents(contactExport)}
          leading={<IconBadge icon={icon} tint={tint} size={44} />}
        />
      </ListGroup>
    </FileDeliveryStep>
  );
}

function formatContents({ format, personCount, photoCount, dateCount }: ContactExport): string {
  const people = formatPersonCount(personCount);
  if (format === 'iCalendar') return `${formatCount(dateCount, 'date')} for ${people}`;
  return photoCount > 0 ? `${people}, ${formatCount(photoCount, 'photo')}` : people;
}
