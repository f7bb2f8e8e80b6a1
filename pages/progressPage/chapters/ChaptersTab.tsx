import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import PageScroll from '../../../components/page/PageScroll';
import { type Syllabus, termsFrom } from '../../../utils/content/syllabus';
import { useProgress } from '../../../utils/stores/progressStore';
import { useReachedChapter } from '../../../utils/stores/studyHooks';
import MasteryByCategory from './MasteryByCategory';
import TermGroup from './TermGroup';

interface Props {
  syllabus: Syllabus;
}

export default function ChaptersTab({ syllabus }: Props): ReactElement {
  // Fixed at the opening, so that the terms do not change places behind the pupil's back.
  const [startId] = useState(useReachedChapter()?.points[0]?.id ?? useProgress.getState().lastPointId);
  return (
    <PageScroll>
      <View>
        {termsFrom(syllabus, startId).map((term, index) => (
          <TermGroup key={term.title} term={term} startsOpen={index === 0} />
        ))}
        <MasteryByCategory syllabus={syllabus} />
      </View>
    </PageScroll>
  );
}
