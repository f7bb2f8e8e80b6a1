import type { ReactElement } from 'react';

import PointStatement from '../../components/lesson/PointStatement';
import type { Syllabus } from '../../utils/content/syllabus';
import { useContentItem } from '../../utils/stores/contentStore';
import NamedQuestion from './NamedQuestion';

interface Props {
  id: string;
  syllabus: Syllabus;
}

export default function PointQuestion(props: Props): ReactElement {
  const loaded = useContentItem('point', props.id);
  return (
    <NamedQuestion type="point" {...props}>
      {loaded && <PointStatement point={loaded.item} typesetting={loaded.typesetting} />}
    </NamedQuestion>
  );
}
