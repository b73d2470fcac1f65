export { SkinAnalysisScreen as default } from '../src/screens/skinAnalysis/SkinAnalysisScreen';
