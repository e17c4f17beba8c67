import type { Block } from '../blocks/model';
import type { Station } from '../stations/model';
import type { Hours } from '../studios/hours';
import { overlaps, spanOf, type Span } from '../time';
import type { Booking } from './model';
import { nextFreeSlot } from './slots';
import { holdsStation, isOpen } from './status';

export type Diary = { bookings: readonly Booking[]; blocks: readonly Block[] };

/** The time that a booking wants. It never clashes with the stored booking of the same id. */
export type WantedTime = Span & { id: string; stationId: string };

export type StationClash = {
  inTheWay: Booking | Block;
  nextFree: Span | null;
  /** The first other station that is free for the whole time. */
  otherStation: Station | undefined;
};

export function findStationClash(
  wanted: WantedTime,
  diary: Diary,
  stations: readonly Station[],
  hours: Hours,
): StationClash | undefined {
  const holders = [
    ...diary.bookings.filter(({ id, status }) => id !== wanted.id && holdsStation(status)),
    ...diary.blocks,
  ];
  const holdersOf = (stationId: string): (Booking | Block)[] =>
    holders.filter((row) => row.stationId === stationId);
  const clashOn = (stationId: string): Booking | Block | undefined =>
    holdersOf(stationId).find((row) => overlaps(spanOf(row), wanted));
  const inTheWay = clashOn(wanted.stationId);
  return (
    inTheWay && {
      inTheWay,
      nextFree: nextFreeSlot(wanted, holdersOf(wanted.stationId).map(spanOf), hours),
      otherStation: stations.find((station) => station.active && !clashOn(station.id)),
    }
  );
}

/** An open booking that has the same car on another station at that time. */
export function findSameCar(wanted: WantedTime, vehicleId: string, { bookings }: Diary): Booking | undefined {
  return bookings.find(
    (other) =>
      other.vehicleId === vehicleId &&
      other.id !== wanted.id &&
      other.stationId !== wanted.stationId &&
      isOpen(other.status) &&
      overlaps(spanOf(other), wanted),
  );
}
