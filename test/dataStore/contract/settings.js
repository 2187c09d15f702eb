import {ErrorCode} from 'domain/errorCodes';

export const defineSettingTests = ({openStore}) => {
  test('reads null for a key that was never saved', async () => {
    const dataStore = await openStore();

    await dataStore.saveSetting({key: 'other', value: 'value'});

    expect(await dataStore.getSetting('key')).toBeNull();
  });

  test.each(['second', '', '007'])('replaces a value with %j', async value => {
    const dataStore = await openStore();
    await dataStore.saveSetting({key: 'key', value: 'first'});

    await dataStore.saveSetting({key: 'key', value});

    expect(await dataStore.getSetting('key')).toBe(value);
  });

  test('refuses a value that is not a string', async () => {
    const dataStore = await openStore();

    await expect(
      dataStore.saveSetting({key: 'key', value: 7}),
    ).rejects.toMatchObject({code: ErrorCode.INVALID_FIELD});
  });
};
