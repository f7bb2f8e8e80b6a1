export type Cause =
  | 'empty'
  | 'tooLong'
  | 'unknownCharacter'
  | 'subscript'
  | 'notAnEntry'
  | 'bracketNotClosed'
  | 'bracketNotOpened'
  | 'missingAfter'
  | 'missingBefore'
  | 'badNumber'
  | 'mixedNumber'
  | 'numberAfter'
  | 'twoEquals'
  | 'divisionByZero'
  | 'cancelled'
  | 'absoluteValue'
  | 'otherKind'
  | 'notAFunction'
  | 'inequality'
  | 'tooLarge'
  | 'tooFine'
  | 'tooInvolved'
  | 'negativeRoot'
  | 'twoRoots'
  | 'letterInRoot'
  | 'letterBelow'
  | 'notACoefficient'
  | 'tooManyLetters'
  | 'misplacedPi'
  | 'waveForm'
  | 'waveLimits'
  | 'badRange'
  | 'emptyRange'
  | 'pieceWithoutRange'
  | 'piecesOverlap'
  | 'tooManyPieces'
  | 'badPoint'
  | 'nameTaken'
  | 'badFigure'
  | 'unknownPoint'
  | 'tooManyFunctions'
  | 'tooManyUprights'
  | 'tooManyPoints'
  | 'tooManyFigures';

/** Why an entry was refused. `about` is the sign, letter or limit that its sentence names. */
export interface Fault {
  cause: Cause;
  about: string;
}

class Refusal extends Error {
  readonly fault: Fault;

  constructor(fault: Fault) {
    super(fault.cause);
    this.fault = fault;
  }
}

/** Ends the reading, however deep it is, at the nearest `attempt`. */
export function refuse(cause: Cause, about = ''): never {
  throw new Refusal({ cause, about });
}

export function attempt<Result extends object>(read: () => Result): Result | { fault: Fault } {
  try {
    return read();
  } catch (error) {
    if (error instanceof Refusal) return { fault: error.fault };
    throw error;
  }
}
