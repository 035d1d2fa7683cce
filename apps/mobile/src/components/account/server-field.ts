// The server's address as people type or paste it.
import * as z from 'zod';

const ADDRESS_FORM = 'Enter the server’s address, such as safety.university.edu.';

/** A pasted invite link, or any page of the web app, names the server as well. */
function originOf(typed: string): string | null {
  const text = typed.replace(/^(https?)(:\/*|\/\/)/i, '$1://');
  try {
    const url = new URL(text.includes('://') ? text : `https://${text}`);
    const isServer = /^https?:$/.test(url.protocol) && !url.username && !/[\s,%]/.test(url.host);
    return isServer ? url.origin.toLowerCase() : null;
  } catch {
    return null;
  }
}

export const serverAddress = z.string().trim().transform(originOf).pipe(z.string(ADDRESS_FORM));
