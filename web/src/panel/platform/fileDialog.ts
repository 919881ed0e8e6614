/** Opens the browser's file dialog. Resolves to an empty array when the user cancels. */
export function openFileDialog(options: { accept?: string; multiple?: boolean }): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    ...options,
  });
  // Safari fires no change event on a detached input.
  document.body.append(input);
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve([...(input.files ?? [])]);
    };
    input.click();
  });
}
