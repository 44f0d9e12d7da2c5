import com.google.gson.JsonObject
import com.google.gson.JsonParser
import fr.dettoscope.app.counter.CounterParamsStorage
import fr.dettoscope.app.counter.Language
import fr.dettoscope.app.counter.decodeCounterParams
import fr.dettoscope.app.counter.formatBillionsInWords
import fr.dettoscope.app.counter.formatEuroMillions
import fr.dettoscope.app.counter.formatQuarter
import java.io.File
import java.time.Instant
import kotlin.math.abs
import kotlin.math.roundToLong
import kotlin.system.exitProcess

/**
 * Runs test/vectors/counter.json against the package `fr.dettoscope.app.counter`.
 * Arguments: the path of the vectors file, then an empty directory.
 */
fun main(arguments: Array<String>) {
    val vectors = JsonParser.parseString(File(arguments[0]).readText()).asJsonObject

    val runner = VectorRunner(CounterParamsStorage(File(arguments[1])))
    runner.checkMissingFile()
    runner.checkFiles(vectors.getObjects("validFiles"), areAccepted = true)
    runner.checkFiles(vectors.getObjects("invalidFiles"), areAccepted = false)
    runner.checkEstimates(vectors.getObjects("counters"))
    runner.checkAmounts(vectors.getObjects("amounts"))
    runner.checkQuarters(vectors.getObjects("quarters"))

    runner.failures.forEach { println("FAIL $it") }
    println("Kotlin: ${runner.checkCount} checks, ${runner.failures.size} failures")
    exitProcess(if (runner.failures.isEmpty()) 0 else 1)
}

private class VectorRunner(
    private val storage: CounterParamsStorage,
) {
    var checkCount = 0
    val failures = mutableListOf<String>()

    fun checkMissingFile() = expectEqual(storage.readParams() != null, false, "missing file accepted")

    fun checkFiles(
        files: List<JsonObject>,
        areAccepted: Boolean,
    ) {
        for (file in files) {
            storage.writeJson(file["content"].asString)
            expectEqual(storage.readParams() != null, areAccepted, "file ${file["name"]} accepted")
        }
    }

    fun checkEstimates(counters: List<JsonObject>) {
        for (counter in counters) {
            val params = checkNotNull(decodeCounterParams(counter["file"].toString())) { "Rejected ${counter["name"]}." }
            for (estimate in counter.getObjects("estimates")) {
                val instant = Instant.parse(estimate["instant"].asString)
                val cents = (params.estimateDebtEur(instant.toEpochMilli()) * 100).roundToLong()
                val label = "${counter["name"]} at $instant, $cents cents within tolerance"
                expectEqual(abs(cents - estimate["expectedCents"].asLong) <= 1, true, label)
            }
        }
    }

    fun checkAmounts(amounts: List<JsonObject>) {
        for (amount in amounts) {
            val amountEur = amount["amountEur"].asDouble
            val language = amount.getLanguage()
            expectEqual(formatEuroMillions(amountEur, language), amount["expectedMillions"].asString, "$amountEur in millions")
            expectEqual(formatBillionsInWords(amountEur, language), amount["expectedWords"].asString, "$amountEur in words")
        }
    }

    fun checkQuarters(quarters: List<JsonObject>) {
        for (vector in quarters) {
            val quarter = vector["quarter"].asString
            expectEqual(formatQuarter(quarter, vector.getLanguage()), vector["expected"].asString, quarter)
        }
    }

    private fun <Value> expectEqual(
        actual: Value,
        expected: Value,
        label: String,
    ) {
        checkCount += 1
        if (actual != expected) failures += "$label: expected $expected, got $actual"
    }
}

private fun JsonObject.getObjects(key: String): List<JsonObject> = getAsJsonArray(key).map { it.asJsonObject }

private fun JsonObject.getLanguage(): Language = Language.entries.first { it.code == get("language").asString }
