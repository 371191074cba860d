import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';

import { ScrollContent } from '../../components/layout/ScrollContent';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { StatusView } from '../../components/StatusView';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { DateOrder, DateOrderQuestion } from '../../domain/contactImport/contactFileResult';
import { StepFrame } from './StepFrame';

const DATE_ORDERS = [
  { order: 'dayFirst', label: 'Day first' },
  { order: 'monthFirst', label: 'Month first' },
] as const;

interface DateOrderStepProps {
  question: DateOrderQuestion;
  onBack: () => void;
  onAnswer: (columnIndex: number, order: DateOrder) => void;
}

export function DateOrderStep({ question, onBack, onAnswer }: DateOrderStepProps): ReactElement {
  const { columnIndex, header, sampleValue, readings } = question;
  const title = `Which date is ${sampleValue}?`;
  useAnnouncement(title);
  return (
    <StepFrame onBack={onBack}>
      <ScrollContent>
        <StatusView
          icon={CalendarDays}
          tint="blue"
          title={title}
          message={`It can be read both ways. Your answer applies to every date under “${header}”.`}
        >
          <ListGroup>
            {DATE_ORDERS.map(({ order, label }) => (
              <ListRow
                key={order}
                title={readings[order]}
                subtitle={label}
                hasChevron
                onPress={() => onAnswer(columnIndex, order)}
              />
            ))}
          </ListGroup>
        </StatusView>
      </ScrollContent>
    </StepFrame>
  );
}
