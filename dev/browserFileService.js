import {AppError, ErrorCode} from 'domain/errorCodes';

const pickFile = () =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });

const pickTextFile = async ({maxByteCount}) => {
  const file = await pickFile();
  if (file === null) {
    return null;
  }
  if (file.size > maxByteCount) {
    throw new AppError(
      ErrorCode.FILE_TOO_LARGE,
      `File size ${file.size} exceeds maxByteCount ${maxByteCount}`,
    );
  }
  return {fileName: file.name, text: await file.text()};
};

const saveTextFile = async ({fileName, mimeType, textChunks}) => {
  const anchor = document.createElement('a');
  anchor.href = URL.createObjectURL(new Blob(textChunks, {type: mimeType}));
  anchor.download = fileName;
  anchor.click();
  URL.revokeObjectURL(anchor.href);
  return true;
};

/** Desktop browsers have no share sheet, so the text becomes a download. */
const shareText = async ({title, text}) => {
  await saveTextFile({
    fileName: `${title}.txt`,
    mimeType: 'text/plain',
    textChunks: [text],
  });
};

export const browserFileService = {pickTextFile, saveTextFile, shareText};
