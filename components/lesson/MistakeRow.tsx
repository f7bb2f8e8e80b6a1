import type { ReactElement } from 'react';

import type { MistakeEntry } from '../../Types';
import { placeOf, type Syllabus } from '../../utils/content/syllabus';
import { useStack } from '../../utils/screen/navigation';
import { useIsMastered } from '../../utils/stores/studyHooks';
import { mistakeStrings } from '../../utils/strings/mistakes';
import LinkCard from '../cards/LinkCard';
import TickMark from '../study/TickMark';

interface Props {
  mistake: MistakeEntry;
  syllabus: Syllabus;
}

export default function MistakeRow({ mistake, syllabus }: Props): ReactElement {
  const stack = useStack();
  const isMastered = useIsMastered();
  return (
    <LinkCard
      testID="mistake-row"
      title={mistake.title}
      caption={placeOf(syllabus, mistake)}
      leading={<TickMark ticked={isMastered(mistake.id)} label={mistakeStrings.mastered} />}
      onPress={() => stack.navigate('Mistake', { id: mistake.id })}
    />
  );
}
