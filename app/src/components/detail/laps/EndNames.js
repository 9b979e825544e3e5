import {spreadOut} from '../../../utils/chartScale';
import {Label, LABEL_HEIGHT} from '../../charts/Label';

/** The drivers' codes down the right of a plot, each as near to its `y` as the others allow. */
export const EndNames = ({plot, names}) => {
  const ordered = names.map(name => ({...name, y: plot.yOf(name.y)})).sort((a, b) => a.y - b.y);
  const heights = spreadOut(
    ordered.map(({y}) => y),
    LABEL_HEIGHT - 2,
    plot.bottom,
  );
  return ordered.map(({id, code}, index) => (
    <Label
      key={id}
      x={plot.right + 8}
      y={heights[index]}
      anchor="start"
      colour="text"
      font="heavy"
      text={code}
    />
  ));
};
