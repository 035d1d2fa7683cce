// Hands a spreadsheet to the browser's downloads.

export async function handOverCsv(name: string, csv: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([csv], { type: 'text/csv;charset=utf-8' }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}
