import type { ReactElement } from 'react';

import DayList from '../../components/DayList';
import EmptyNotice from '../../components/EmptyNotice';
import LinkCard from '../../components/LinkCard';
import TypeIcon from '../../components/TypeIcon';
import type { Contents } from '../../utils/contents';
import type { DayGroup } from '../../utils/days';
import { describeItem } from '../../utils/describeItem';
import { ITEM_ROUTES, useStack } from '../../utils/navigation';
import { mistakeStrings } from '../../utils/strings/mistakes';
import { progressStrings } from '../../utils/strings/progress';
import { readingStrings } from '../../utils/strings/reading';
import type { StudyEvent } from '../../utils/studyHistory';

interface Props {
  history: DayGroup<StudyEvent>[];
  contents: Contents;
}

const DEEDS = { point: readingStrings.read, mistake: mistakeStrings.mastered };

export default function StudyLog({ history, contents }: Props): ReactElement {
  const stack = useStack();
  return (
    <DayList
      groups={history}
      keyOf={({ type, id }) => `${type}:${id}`}
      empty={<EmptyNotice icon="history" message={progressStrings.noHistory} />}
      renderRow={({ type, id }) => {
        const { title, place } = describeItem(contents, type, id);
        return (
          <LinkCard
            testID="history-row"
            title={title}
            caption={`${DEEDS[type]} · ${place}`}
            leading={<TypeIcon type={type} />}
            onPress={() => stack.navigate(ITEM_ROUTES[type], { id })}
          />
        );
      }}
    />
  );
}
