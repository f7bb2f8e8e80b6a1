import type { ReactElement } from 'react';

import FormulaStatement from '../../components/lesson/FormulaStatement';
import type { Syllabus } from '../../utils/content/syllabus';
import { useContentItem } from '../../utils/stores/contentStore';
import NamedQuestion from './NamedQuestion';

interface Props {
  id: string;
  syllabus: Syllabus;
}

export default function FormulaQuestion(props: Props): ReactElement {
  const loaded = useContentItem('formula', props.id);
  return (
    <NamedQuestion type="formula" {...props}>
      {loaded && <FormulaStatement formula={loaded.item} typesetting={loaded.typesetting} />}
    </NamedQuestion>
  );
}
