/** On a phone, a launch never overlaps the one before it. */
export function afterHandOver<Opened>(open: () => Promise<Opened>): Promise<Opened> {
  return open();
}
