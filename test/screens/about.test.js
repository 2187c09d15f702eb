import fs from 'fs';
import path from 'path';
import {screen} from '@testing-library/react-native';
import fontLicense from 'localization/fontLicense.json';
import {version} from '../../package.json';
import {getHeading} from '../support/queries';
import {renderApp} from '../support/renderApp';
import {selectMenuItem, tapButton} from '../support/userActions';

describe('the About screen', () => {
  beforeEach(async () => {
    await renderApp();
    await selectMenuItem('More options', 'About');
  });

  test('shows the version of package.json', () => {
    expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
  });

  test.each(['How the balance works', 'Privacy', 'Font licenses'])(
    'has the section "%s"',
    title => {
      expect(getHeading(title)).toBeOnTheScreen();
    },
  );

  test('opens the whole font license', async () => {
    await tapButton('Read the Open Font License');

    expect(screen.getByText(fontLicense[0])).toBeOnTheScreen();
    expect(screen.getByText(fontLicense.at(-1))).toBeOnTheScreen();
  });
});

test('the displayed font license has the same words as OFL.txt', () => {
  // A run of hyphens is a horizontal rule.
  const listWords = text =>
    text.split(/\s+/).filter(word => !/^(-{2,})?$/.test(word));
  const licenseText = fs.readFileSync(
    path.join(__dirname, '../../src/assets/fonts/OFL.txt'),
    'utf8',
  );

  expect(listWords(fontLicense.join(' '))).toEqual(listWords(licenseText));
});
