/**
 * Returns a file service of Jest mocks. By default the user cancels the file
 * picker and confirms the save dialog; `savedFiles` collects `{fileName,
 * mimeType, text}` for each confirmed save.
 */
export const createFakeFileService = () => {
  const savedFiles = [];
  return {
    savedFiles,
    pickTextFile: jest.fn(async () => null),
    saveTextFile: jest.fn(async ({fileName, mimeType, textChunks}) => {
      savedFiles.push({fileName, mimeType, text: [...textChunks].join('')});
      return true;
    }),
    shareText: jest.fn(async () => {}),
  };
};
