import { Button } from '#views/components/button.jsx'
import { Notice } from '#views/components/notice.jsx'

/** Shows a result of `useTransportProblem` among other content. */
export function TransportNotice ({ problem }) {
  if (!problem) return null
  const { icon, message, button } = problem
  return <Notice tone='error' icon={icon} text={message}>{button && <Button isCompact {...button} />}</Notice>
}
