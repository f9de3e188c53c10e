import { configure } from '@testing-library/react-native';

// A render can exceed the default of 1 s while other suites load the CPU.
configure({ asyncUtilTimeout: 30_000 });
