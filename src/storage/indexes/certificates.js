import {toClassSearchTerm} from '@domain/certificates/operatorClasses';
import {getLastValidDate} from '@domain/certificates/validity';
import {listTitleVariants} from '@domain/presets';
import {toSearchText} from '@domain/text';

export const certificateIndexes = {
  certificate: certificate => ({
    sortKey: getLastValidDate(certificate),
    userId: certificate.userId,
    parentId: certificate.machineId,
    searchText: toSearchText(
      ...listTitleVariants(certificate.name),
      certificate.issuer,
      ...(certificate.operatorClasses ?? []).map(toClassSearchTerm),
    ),
    offlineKey: certificate.photoKey,
  }),
};
