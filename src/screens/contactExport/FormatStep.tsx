import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { BADGE_DIVIDER_INSET, IconBadge } from '../../components/IconBadge';
import { BottomBar } from '../../components/layout/BottomBar';
import { LargeTitle } from '../../components/layout/LargeTitle';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ChoiceRow } from '../../components/lists/ChoiceRow';
import { ListGroup } from '../../components/lists/ListGroup';
import { Notice } from '../../components/Notice';
import { formatCount, formatPersonCount } from '../../domain/formatting/formatCount';
import {
  countDates,
  EXPORT_FORMATS,
  type ExportFormat,
  listExportedPeople,
} from '../../store/contactExport/exportFormats';
import { useAppData } from '../../store/storeContext';
import { useIsNarrowLayout } from '../../theme/useIsNarrowLayout';
import { FORMAT_OPTIONS } from './formatOptions';

interface FormatStepProps {
  format: ExportFormat;
  onChangeFormat: (format: ExportFormat) => void;
  onExport: () => void;
  onOpenBackup: () => void;
}

export function FormatStep({
  format,
  onChangeFormat,
  onExport,
  onOpenBackup,
}: FormatStepProps): ReactElement {
  const data = useAppData();
  const isNarrow = useIsNarrowLayout();
  const people = useMemo(() => listExportedPeople(data, format), [data, format]);
  const hasContent = people.length > 0;
  const contentLabel =
    format === 'iCalendar'
      ? formatCount(countDates(people), 'date')
      : formatPersonCount(people.length);

  return (
    <>
      <ScrollContent>
        <LargeTitle title="Export contacts" subtitle="Take a copy of your people to another app." />
        <View role="radiogroup" aria-label="Format">
          <ListGroup dividerInset={isNarrow ? undefined : BADGE_DIVIDER_INSET}>
            {EXPORT_FORMATS.map((option) => {
              const { icon, tint, title, description } = FORMAT_OPTIONS[option];
              return (
                <ChoiceRow
                  key={option}
                  isSelected={option === format}
                  title={title}
                  subtitle={description}
                  leading={!isNarrow && <IconBadge icon={icon} tint={tint} />}
                  onPress={() => onChangeFormat(option)}
                />
              );
            })}
          </ListGroup>
        </View>
        {hasContent ? (
          <Notice
            icon={Info}
            tint="teal"
            title="Moving to a new phone?"
            message="Only a backup also holds your moments, follow-ups, trips and settings."
            action={{ title: 'Export backup instead', onPress: onOpenBackup }}
          />
        ) : (
          <Notice
            icon={CalendarOff}
            title="No dates yet"
            message="Add a birthday or an important date to someone’s profile first."
          />
        )}
      </ScrollContent>
      <BottomBar>
        <Button
          title={hasContent ? `Export ${contentLabel}` : 'Export'}
          isDisabled={!hasContent}
          onPress={onExport}
        />
      </BottomBar>
    </>
  );
}
