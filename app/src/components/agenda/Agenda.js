import {useRef, useState} from 'react';
import {useFirstRows} from '../../hooks/useFirstRows';
import {trueNow} from '../../services/clock';
import {currentEvent, isToCome} from '../../utils/agenda';
import {EventRow} from './EventRow';

// Enough of the weekend before shows to say that the list goes on above.
const LEAD_IN = 96;
const IN_VIEW = 7;

/** A season's weekends, opened at the current one. `scrollTo` moves the page that holds them. */
export const Agenda = ({events, scrollTo}) => {
  const [currentId] = useState(() => currentEvent(events, trueNow())?.id);
  const [open, setOpen] = useState({[currentId]: true});
  const arrived = useRef(false);
  const next = events.find(isToCome);
  const shown = useFirstRows(events, events.findIndex(({id}) => id === currentId) + IN_VIEW);

  const arrive = ({nativeEvent: {layout}}) => {
    if (arrived.current || layout.height === 0) return;
    arrived.current = true;
    scrollTo({y: Math.max(0, layout.y - LEAD_IN), animated: false});
  };

  return shown.map(event => (
    <EventRow
      key={event.id}
      event={event}
      isNext={event === next}
      open={Boolean(open[event.id])}
      onToggle={() => setOpen({...open, [event.id]: !open[event.id]})}
      onLayout={event.id === currentId ? arrive : undefined}
    />
  ));
};
