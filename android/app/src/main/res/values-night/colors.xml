<resources>
    <color name="control_accent">#8FB3D9</color>
</resources>
