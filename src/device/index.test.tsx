import '../../dev/testing/nativeModules';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { AppRegistry, View } from 'react-native';
import NativePagerView from 'react-native-pager-view';

import { getApiBaseUrl } from '../config/api';
import { PagerView } from './PagerView';
import type { PagerHandle } from './types';

test('the release entry point registers the app with the configured server', () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [name, getRoot] = registerComponent.mock.lastCall;
  expect(name).toBe('Aglow');
  expect(getRoot()().props).toMatchObject({ connection: { baseUrl: getApiBaseUrl() } });
});

describe('the pager', () => {
  function renderPager() {
    const props = { ref: createRef<PagerHandle>(), onPageChange: jest.fn() };
    render(
      <PagerView {...props}>
        <View />
        <View />
      </PagerView>,
    );
    return { ...props, nativePager: screen.UNSAFE_getByType(NativePagerView) };
  }

  test('reports a swipe by its page index', () => {
    const { nativePager, onPageChange } = renderPager();
    fireEvent(nativePager, 'pageSelected', { nativeEvent: { position: 1 } });
    expect(onPageChange).toHaveBeenCalledWith(1);
  });

  test('moves to a requested page', () => {
    const { nativePager, ref } = renderPager();
    const setPage = jest.spyOn(nativePager.props.ref.current, 'setPage').mockImplementation();
    ref.current?.setPage(1);
    expect(setPage).toHaveBeenCalledWith(1);
  });
});
