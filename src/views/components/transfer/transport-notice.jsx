import { Button } from '#views/components/button.jsx'
import { Notice } from '#views/components/notice.jsx'

/** Shows a result of `useTransportProblem` among other content. */
export function TransportNotice ({ problem }) {
  if (!problem) return null
  return <Notice tone='error' icon={problem.icon} text={problem.message}>{problem.button && <Button isCompact {...problem.button} />}</Notice>
}
