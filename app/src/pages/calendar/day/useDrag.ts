import type { Booking } from '@studio/core/bookings/model';
import { extendedBy, movedBy, placementOf, samePlacement, type Placement } from '@studio/core/calendar/drag';
import type { Station } from '@studio/core/stations/model';
import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useStudio } from '../../../hooks/copy';
import { buzz } from '../../../infrastructure/haptics';
import { useTouchHold } from '../useTouchHold';
import type { Scale } from './geometry';
import type { ScrollAxis } from './useGridScroll';
import { useReschedule } from './useReschedule';

type Point = { x: number; y: number };
type Grip = 'move' | 'extend';
type Edges = { left: number; top: number; right: number; bottom: number };

/** Points are in the window. */
export type DragHandlers = {
  lift: (booking: Booking, grip: Grip, finger: Point) => void;
  follow: (finger: Point) => void;
  release: (dropped: boolean) => void;
};
export type Preview = { booking: Booking; to: Placement; obstacle: string | undefined };

type Grid = {
  stations: Station[];
  scale: Scale;
  across: ScrollAxis;
  down: ScrollAxis;
  /** Reports the part of the window in which the columns can be seen. */
  measure: (report: (edges: Edges) => void) => void;
};
type Drag = {
  booking: Booking;
  grip: Grip;
  to: Placement;
  lifted: Point;
  finger: Point;
  scrolled: Point;
  edges?: Edges;
};

const EDGE = 36;
const SCROLL_STEP = 10;
const SCROLL_EVERY_MS = 32;

/** Scrolls only towards an edge that the finger has moved to, so lifting a booking beside one keeps still. */
function edgeStep(at: number, lifted: number, low: number, high: number): number {
  if (at < low + EDGE && at < lifted - SCROLL_STEP) return -SCROLL_STEP;
  return at > high - EDGE && at > lifted + SCROLL_STEP ? SCROLL_STEP : 0;
}

/** Dragging a booking. It renders only when the booking snaps to another place. */
export function useDrag(grid: Grid): { handlers: DragHandlers; preview: Preview | null } {
  const { timezone } = useStudio();
  const reschedule = useReschedule();
  const hold = useTouchHold();
  const [preview, setPreview] = useState<Preview | null>(null);
  const drag = useRef<Drag | null>(null);
  const latest = useRef({ ...grid, ...reschedule });
  useLayoutEffect(() => {
    latest.current = { ...grid, ...reschedule };
  });

  const handlers = useMemo<DragHandlers>(
    () => ({
      lift(booking, grip, finger) {
        const { across, down, measure } = latest.current;
        const scrolled = { x: across.offset.get(), y: down.offset.get() };
        const lifted: Drag = { booking, grip, to: placementOf(booking), lifted: finger, finger, scrolled };
        drag.current = lifted;
        measure((edges) => (lifted.edges = edges));
        hold(true);
        buzz('Medium');
        setPreview({ booking, to: lifted.to, obstacle: undefined });
      },
      follow(finger) {
        if (!drag.current) return;
        drag.current.finger = finger;
        const { booking, grip, lifted, scrolled } = drag.current;
        const { stations, scale, across, down, obstacle } = latest.current;
        const minutes = (finger.y - lifted.y + down.offset.get() - scrolled.y) / scale.minute;
        const columns = Math.round((finger.x - lifted.x + across.offset.get() - scrolled.x) / scale.column);
        const column = stations.findIndex(({ id }) => id === booking.stationId) + columns;
        const station = stations[Math.max(0, Math.min(stations.length - 1, column))];
        const stationId = station?.active ? station.id : drag.current.to.stationId;
        const to =
          grip === 'move' ? movedBy(booking, minutes, stationId, timezone) : extendedBy(booking, minutes);
        if (samePlacement(to, drag.current.to)) return;
        drag.current.to = to;
        buzz();
        setPreview({ booking, to, obstacle: obstacle(booking, to) });
      },
      release(dropped) {
        const ended = drag.current;
        drag.current = null;
        hold(false);
        setPreview(null);
        if (ended && dropped && !samePlacement(ended.to, ended.booking))
          latest.current.drop(ended.booking, ended.to);
      },
    }),
    [hold, timezone],
  );

  const dragging = preview !== null;
  useEffect(() => {
    if (!dragging) return;
    const timer = setInterval(() => {
      if (!drag.current?.edges) return;
      const { finger, lifted, edges } = drag.current;
      const { across, down } = latest.current;
      const x = edgeStep(finger.x, lifted.x, edges.left, edges.right);
      const y = edgeStep(finger.y, lifted.y, edges.top, edges.bottom);
      if (x) across.ref.current?.scrollTo({ x: Math.max(0, across.offset.get() + x), animated: false });
      if (y) down.ref.current?.scrollTo({ y: Math.max(0, down.offset.get() + y), animated: false });
      handlers.follow(finger);
    }, SCROLL_EVERY_MS);
    return () => clearInterval(timer);
  }, [dragging, handlers]);

  return { handlers, preview };
}
