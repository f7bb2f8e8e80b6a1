import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';

import LoadingPage from '../../components/page/LoadingPage';
import NotFoundScreen from '../../components/app/NotFoundScreen';
import PageFrame from '../../components/page/PageFrame';
import StarButton from '../../components/study/StarButton';
import { chapterHeading } from '../../utils/content/syllabus';
import type { PageProps } from '../../utils/screen/navigation';
import { markRead } from '../../utils/stores/progressStore';
import { useSyllabus } from '../../utils/stores/studyHooks';
import { readingStrings } from '../../utils/strings/reading';
import PointBody from './PointBody';
import PointFooter from './PointFooter';

export default function PointPage({ navigation, route }: PageProps<'Point'>): ReactElement {
  const { id } = route.params;
  const syllabus = useSyllabus();
  const point = syllabus?.points.get(id);
  const known = point !== undefined;
  // On focus too: coming back to a point makes it the one to continue from.
  useFocusEffect(
    useCallback(() => {
      if (known) void markRead(id);
    }, [known, id]),
  );
  if (!syllabus) return <LoadingPage title={readingStrings.chapters} />;
  if (!point) return <NotFoundScreen />;

  const chapter = syllabus.chapters.get(point.chapterId)!;
  return (
    <PageFrame
      title={chapterHeading(chapter)}
      action={<StarButton itemType="point" itemId={id} title={point.title} />}
    >
      <PointBody key={id} entry={point} syllabus={syllabus} />
      <PointFooter point={point} syllabus={syllabus} onTurn={(to) => navigation.setParams({ id: to })} />
    </PageFrame>
  );
}
