// A page of records that are JSON already. Joining them as text would copy megabytes three times.
const COMMA = 0x2c;

/** `{[name]: [...items], ...rest}`, where `rest` has at least one field. */
export function pageJson(name: string, items: string[], rest: object): Buffer {
  const opening = `{"${name}":[`;
  const closing = `],${JSON.stringify(rest).slice(1)}`;
  let size = Buffer.byteLength(opening + closing) + items.length;
  for (const item of items) size += Buffer.byteLength(item);
  const page = Buffer.allocUnsafe(size);
  let end = page.write(opening);
  items.forEach((item, index) => {
    if (index > 0) page[end++] = COMMA;
    end += page.write(item, end);
  });
  return page.subarray(0, end + page.write(closing, end));
}
