import type { ReactElement } from 'react';

import type { ScreenProps } from '../routes';
import { BackupExportFlow } from './BackupExportFlow';

export function BackupExportScreen({ navigation }: ScreenProps<'BackupExport'>): ReactElement {
  return <BackupExportFlow onClose={navigation.goBack} />;
}
