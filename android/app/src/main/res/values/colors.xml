<resources>
    <color name="bootsplash_background">#10375C</color>
    <color name="launcher_background">#F2A154</color>
    <!-- The text cursor and the date picker. -->
    <color name="control_accent">#10375C</color>
</resources>
