import { StatusBar } from 'expo-status-bar';
import { createElement, type ReactNode } from 'react';

/** While it is mounted, the system's own bars suit a dark screen. */
export const DarkSystemBars = (): ReactNode => createElement(StatusBar, { style: 'light' });
