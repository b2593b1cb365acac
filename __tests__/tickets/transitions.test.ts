import { listNextTicketStatuses } from '../../src/domain/tickets';
import type { TicketStatus } from '../../src/types';
import vectors from '../../testdata/vectors/ticket_transitions.json';

test.each(vectors)(
  '$from to $to is allowed: $expected',
  ({ from, to, expected }) => {
    const actual = listNextTicketStatuses(from as TicketStatus).includes(
      to as TicketStatus,
    );
    expect(actual).toBe(expected);
  },
);
