import { Banner } from '../../../components/Banner.js';

export const RejectedFiles = ({ rejectedFiles }) =>
  rejectedFiles.map(({ fileName, message }, index) => (
    <Banner
      key={index}
      tone="warning"
      icon="file-alert-outline"
      title={`Can’t import ${fileName}`}
      message={message}
    />
  ));
