import { type ReactElement, useMemo, useState } from 'react';

import LinkCard from '../../components/cards/LinkCard';
import TypeIcon from '../../components/lesson/TypeIcon';
import EmptyNotice from '../../components/page/EmptyNotice';
import FoldingList from '../../components/page/FoldingList';
import { describeItem } from '../../utils/content/describeItem';
import type { Syllabus } from '../../utils/content/syllabus';
import { ITEM_ROUTES, useStack } from '../../utils/screen/navigation';
import { useLog } from '../../utils/stores/studyHooks';
import { progressStrings } from '../../utils/strings/progress';
import { historyOf } from '../../utils/study/studyHistory';
import { useToday } from '../../utils/study/useToday';

interface Props {
  syllabus: Syllabus;
}

const FIRST_READ = { latest: 300 };

/** Reads the end of the log, and twice as much each time that the list runs out. */
export default function HistoryTab({ syllabus }: Props): ReactElement | null {
  const stack = useStack();
  const today = useToday();
  const [query, setQuery] = useState(FIRST_READ);
  const read = useLog(query);
  // A few entries short of the number asked for may only be some that could not be understood.
  const isWhole = read !== undefined && read.entries.length < 0.9 * read.query.latest;
  const days = useMemo(() => historyOf(read?.entries ?? [], today, isWhole), [read, today, isWhole]);
  const readMore = (): void => {
    if (!isWhole && read?.query === query) setQuery({ latest: 2 * query.latest });
  };
  if (days.length === 0 && !isWhole) {
    readMore();
    return null;
  }
  return (
    <FoldingList
      groups={days}
      keyOf={({ sequence, itemType }) => `${sequence}:${itemType}`}
      empty={<EmptyNotice icon="history" message={progressStrings.noHistory} />}
      onEndReached={readMore}
      renderRow={({ itemType, itemId, deed }) => {
        const { title, place } = describeItem(syllabus, itemType, itemId);
        return (
          <LinkCard
            testID="history-row"
            title={title}
            caption={`${progressStrings.deeds[deed]} · ${place}`}
            leading={<TypeIcon type={itemType} />}
            onPress={() => stack.navigate(ITEM_ROUTES[itemType], { id: itemId })}
          />
        );
      }}
    />
  );
}
