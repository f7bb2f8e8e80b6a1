import type { ReactElement } from 'react';

import LoadingPage from '../../components/page/LoadingPage';
import type { PageProps } from '../../utils/screen/navigation';
import { useSyllabus } from '../../utils/stores/studyHooks';
import { mistakeStrings } from '../../utils/strings/mistakes';
import { itemToCheck } from '../../utils/study/reviewScope';
import CheckReview from './CheckReview';
import MistakeReview from './MistakeReview';

export default function ReviewPage({ navigation, route }: PageProps<'Review'>): ReactElement {
  const { scope, upTo = '' } = route.params;
  const syllabus = useSyllabus();
  if (!syllabus) return <LoadingPage title={mistakeStrings.review} />;
  const only = itemToCheck(syllabus, scope);
  return scope === 'due' || only ? (
    <CheckReview key={scope} syllabus={syllabus} only={only} />
  ) : (
    <MistakeReview
      key={scope}
      syllabus={syllabus}
      scope={scope}
      reached={syllabus.chapters.get(upTo)}
      onWiden={() => navigation.setParams({ upTo: undefined })}
    />
  );
}
