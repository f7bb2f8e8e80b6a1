import { troubleFrom } from '../trouble';

const LEFT_AT = 'left-database-at';
const HAND_OVER_MS = 10_000;
const RETRY_MS = 500;

function noteLeaving(): void {
  sessionStorage.setItem(LEFT_AT, `${Date.now()}`);
}

/**
 * After a reload, the last page's worker holds the files until it ends its statement, which is no second tab.
 * expo-sqlite cannot open again after a failure, so trying again means loading again.
 */
export async function afterHandOver<Opened>(open: () => Promise<Opened>): Promise<Opened> {
  addEventListener('pagehide', noteLeaving);
  try {
    return await open();
  } catch (error) {
    if (troubleFrom(error) !== 'inUse') throw error;
    removeEventListener('pagehide', noteLeaving);
    if (Math.abs(Date.now() - Number(sessionStorage.getItem(LEFT_AT))) > HAND_OVER_MS) throw error;
    return new Promise(() => setTimeout(() => location.reload(), RETRY_MS));
  }
}
