import {Share} from 'react-native';
import {createNativeFileService} from 'services/files/nativeFileService';

jest.mock('@react-native-documents/picker', () =>
  require('./support/documentPickerMock'),
);
jest.mock('react-native-file-access', () =>
  require('./support/fileAccessMock'),
);

const shareOutline = () =>
  createNativeFileService().shareText({title: 'Washer', text: '+ Cheaper'});

test('shares the text with the title as its subject', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({action: Share.sharedAction});

  await shareOutline();

  expect(share).toHaveBeenCalledWith(
    {title: 'Washer', message: '+ Cheaper'},
    {subject: 'Washer'},
  );
});

test('rejects when the share sheet fails', async () => {
  jest.spyOn(Share, 'share').mockRejectedValue(new Error('No activity'));

  await expect(shareOutline()).rejects.toThrow('No activity');
});
