// Runs in an empty document of the app's own, and draws the leader's stream there.
import { lineTo } from './common/line'
import { showStream } from './replica/replica'
import { connect } from './surface'

const connection = connect()
if (connection) showStream(lineTo(connection), JSON.parse(connection.boot))
