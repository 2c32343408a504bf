// What react-native-web renders, and React Native refuses or ignores.
function forbidProp(propNamePattern, disallowedFor, message) {
  return {propNamePattern, disallowedFor, message};
}

const UNSUPPORTED_ARIA_PROPS =
  'aria-{controls,current,describedby,description,errormessage,haspopup,invalid,level,pressed,required}';

module.exports = {
  files: ['App.js', 'src/**'],
  ignores: ['**/*.test.js'],
  rules: {
    'react-native/no-raw-text': ['error', {skip: ['AppText', 'Figure']}],
    'react/forbid-elements': [
      'error',
      {forbid: ['a', 'button', 'div', 'img', 'input', 'p', 'span']},
    ],
    'react/forbid-component-props': [
      'error',
      {
        forbid: [
          {
            propNamePattern: UNSUPPORTED_ARIA_PROPS,
            message: 'React Native does not support this ARIA prop.',
          },
          forbidProp(
            'aria-live',
            ['AppText', 'Text'],
            'Text ignores aria-live. Use accessibilityLiveRegion.',
          ),
          forbidProp(
            'aria-{hidden,label}',
            ['ActivityIndicator', 'ScrollView'],
            'This component ignores ARIA props. Put them on a View.',
          ),
        ],
      },
    ],
  },
};
