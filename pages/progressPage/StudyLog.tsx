import type { ReactElement } from 'react';

import FoldingList from '../../components/page/FoldingList';
import EmptyNotice from '../../components/page/EmptyNotice';
import LinkCard from '../../components/cards/LinkCard';
import TypeIcon from '../../components/lesson/TypeIcon';
import type { Syllabus } from '../../utils/content/syllabus';
import type { Group } from '../../utils/study/days';
import { describeItem } from '../../utils/content/describeItem';
import { ITEM_ROUTES, useStack } from '../../utils/screen/navigation';
import { mistakeStrings } from '../../utils/strings/mistakes';
import { progressStrings } from '../../utils/strings/progress';
import { readingStrings } from '../../utils/strings/reading';
import type { StudyEvent } from '../../utils/study/studyHistory';

interface Props {
  history: Group<StudyEvent>[];
  syllabus: Syllabus;
}

const DEEDS = { point: readingStrings.read, mistake: mistakeStrings.mastered };

export default function StudyLog({ history, syllabus }: Props): ReactElement {
  const stack = useStack();
  return (
    <FoldingList
      groups={history}
      keyOf={({ type, id }) => `${type}:${id}`}
      empty={<EmptyNotice icon="history" message={progressStrings.noHistory} />}
      renderRow={({ type, id }) => {
        const { title, place } = describeItem(syllabus, type, id);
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
