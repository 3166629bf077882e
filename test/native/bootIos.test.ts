import {describeReleaseBoot} from './describeReleaseBoot';

describeReleaseBoot('ios');
