// Runs at the start of every document in the app's views.
import { startMirror } from './mirror'
import { connect } from './surface'

const connection = connect()
if (connection?.boot) startMirror(connection)
