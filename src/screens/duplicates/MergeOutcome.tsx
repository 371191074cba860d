import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { Section } from '../../components/layout/Section';
import { Notice } from '../../components/Notice';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { getMoments } from '../../domain/data/appData';
import type { MergePlan } from '../../domain/duplicates/planMerge';
import { formatCount } from '../../domain/formatting/formatCount';
import { useStoreState } from '../../store/storeContext';

/** What the merged person keeps without a choice. */
export function MergeOutcome({ plan }: { plan: MergePlan }): ReactElement {
  const { person, movedMoments, overflows } = plan;
  const ownMomentCount = useStoreState(({ data }) => getMoments(data, person.id).length);
  const counts: Parameters<typeof formatCount>[] = [
    [ownMomentCount + movedMoments.length, 'moment'],
    [person.phones.length, 'phone number'],
    [person.emails.length, 'email address', 'email addresses'],
    [person.circleIds.length, 'circle'],
    [person.importantDates.length, 'important date'],
    [person.interests.length, 'interest'],
    [person.sizes.length, 'size'],
    [person.followUps.length, 'follow-up'],
    [person.giftIdeas.length, 'gift idea'],
  ];
  const titles = counts.filter(([count]) => count > 0).map((count) => formatCount(...count));

  return (
    <Section title="Kept from both">
      <Card>
        <Text variant="secondary">
          Both timelines, every list, and each detail that only one profile has. Exact repeats are
          kept once.
        </Text>
        {titles.length > 0 && (
          <ChipGroup>
            {titles.map((title) => (
              <Tag key={title} title={title} />
            ))}
          </ChipGroup>
        )}
      </Card>
      {overflows.length > 0 && (
        <Notice
          icon={Info}
          message={`Too many for one profile: ${overflows.map(({ label }) => label).join(', ')}. The rest is saved on the timeline.`}
        />
      )}
    </Section>
  );
}
