import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import poppinsMedium from 'assets/fonts/Poppins-Medium.ttf';
import poppinsRegular from 'assets/fonts/Poppins-Regular.ttf';
import poppinsSemiBold from 'assets/fonts/Poppins-SemiBold.ttf';
import {getAssetByID} from 'react-native-web/asset-registry';
import initSqlJs from 'sql.js';
import sqlJsWasm from 'sql.js/dist/sql-wasm-browser.wasm';

const FONTS_BY_FAMILY = {
  'Poppins-Regular': poppinsRegular,
  'Poppins-Medium': poppinsMedium,
  'Poppins-SemiBold': poppinsSemiBold,
  MaterialDesignIcons: iconFont,
};

const getAssetUrl = assetId => {
  const {httpServerLocation, name, type} = getAssetByID(assetId);
  return `${httpServerLocation}/${name}.${type}`;
};

export const loadFonts = () =>
  Promise.all(
    Object.entries(FONTS_BY_FAMILY).map(async ([family, assetId]) => {
      const fontFace = new FontFace(family, `url("${getAssetUrl(assetId)}")`);
      document.fonts.add(await fontFace.load());
    }),
  );

export const loadSqlJs = () =>
  initSqlJs({locateFile: () => getAssetUrl(sqlJsWasm)});
