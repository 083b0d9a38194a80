import Banner from '../Banner';
import BottomSheet from '../BottomSheet';
import FileActions from '../FileActions';
import ExportedFile from './ExportedFile';
import { describeFormulaCells } from './exportNotices';

/** Offers to share or save the file of a finished `job`. `children` go below its name. */
const ExportResultSheet = ({ job, title = 'Your file is ready', onClose, children }) => (
  <BottomSheet title={title} footer={<FileActions file={job.file} />} onClose={onClose}>
    <ExportedFile job={job} />
    {job.formulaCellCount > 0 && <Banner message={describeFormulaCells(job.formulaCellCount)} />}
    {children}
  </BottomSheet>
);

export default ExportResultSheet;
