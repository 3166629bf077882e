/**
 * platformResolver.js reads the `android` condition.
 *
 * @jest-environment node
 * @jest-environment-options {"customExportConditions": ["react-native", "android"]}
 */
import {describeReleaseBoot} from './describeReleaseBoot';

describeReleaseBoot('android');
