import {screen} from '@testing-library/react-native';
import {buildWideMap} from '../support/builders';
import {listAnnouncements} from '../support/fakeDevice';
import {getButton, getByRole, queryButton} from '../support/queries';
import {renderQuestion} from '../support/renderApp';
import {
  AGE,
  buildDecidedMap,
  CHOICE,
  COST,
  COST_NOTES,
  QUOTE,
  RECEIPT_TASK,
  WASHER,
} from '../support/sampleMaps';
import {
  doubleTapElement,
  selectMenuItem,
  tapButton,
  tapCheckbox,
} from '../support/userActions';

let fileService;

const renderShare = async argumentMap => {
  ({fileService} = await renderQuestion(argumentMap));
  await selectMenuItem('Question options', 'Share as text');
};

const shareOutline = async () => {
  await tapButton('Share');
  return fileService.shareText.mock.lastCall[0];
};

describe('an outline', () => {
  beforeEach(() => renderShare(buildDecidedMap()));

  test('is previewed before anything is shared', () => {
    expect(screen.getByText(`+4 ${COST}`)).toBeOnTheScreen();
    expect(fileService.shareText).not.toHaveBeenCalled();
  });

  test('is shared with its decision, balance, reasons and tasks', async () => {
    const {title, text} = await shareOutline();

    expect(title).toBe(WASHER);
    expect(text.split('\n')).toEqual(
      expect.arrayContaining([
        expect.stringContaining(CHOICE),
        'Balance: Leans for +1 (for 6, against 5)',
        'A weighing of your chosen importances, not a probability.',
        `    +5 ${QUOTE}`,
        `−5 ${AGE}`,
        `[x] ${RECEIPT_TASK}`,
      ]),
    );
  });

  test('leaves out notes by default', async () => {
    expect(getByRole('checkbox', 'Include notes')).not.toBeChecked();
    expect((await shareOutline()).text).not.toContain(COST_NOTES);
  });

  test('has notes in the preview and the text after "Include notes"', async () => {
    await tapCheckbox('Include notes');

    expect(screen.getByText(`Notes: ${COST_NOTES}`)).toBeOnTheScreen();
    expect((await shareOutline()).text).toContain(COST_NOTES);
  });

  test('reports a failure of the share sheet', async () => {
    fileService.shareText.mockRejectedValueOnce(new Error('No activity'));

    await tapButton('Share');

    expect(getByRole('alert', 'Couldn’t share, try again')).toBeOnTheScreen();
  });

  test('opens one share sheet on a double tap', async () => {
    await doubleTapElement(getButton('Share'));

    expect(fileService.shareText).toHaveBeenCalledTimes(1);
  });
});

describe('an outline that its notes make too long', () => {
  beforeEach(async () => {
    await renderShare(buildWideMap(10, {notes: 'x'.repeat(4000)}));
    await tapCheckbox('Include notes');
  });

  test('says so and offers a file instead of Share', () => {
    expect(screen.getByText(/too long to share/)).toBeOnTheScreen();
    expect(queryButton('Share')).not.toBeOnTheScreen();
  });

  test('is saved whole as a text file', async () => {
    await tapButton('Save as text file');

    expect(fileService.savedFiles).toEqual([
      {
        fileName: 'weighpoint-2025-06-15.txt',
        mimeType: 'text/plain',
        text: expect.stringMatching(/reason-9\n +Notes: x{4000}$/),
      },
    ]);
    expect(screen.getByText('Text file saved')).toBeOnTheScreen();
  });

  test('reports nothing when the save dialog is cancelled', async () => {
    fileService.saveTextFile.mockResolvedValueOnce(false);

    await tapButton('Save as text file');

    expect(listAnnouncements()).toEqual([]);
  });
});
