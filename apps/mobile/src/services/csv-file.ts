// Hands a spreadsheet to the phone's share sheet.
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export async function handOverCsv(name: string, csv: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(csv);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}
